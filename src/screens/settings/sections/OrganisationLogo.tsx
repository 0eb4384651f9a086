import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import type { Organisation } from '@/api/generated/schema';
import { IconBadge } from '@/components';
import { colors, radii, spacing } from '@/theme';

interface OrganisationLogoProps {
  organisation: Pick<Organisation, 'name' | 'logo'>;
  size: number;
}

/** The logo on white, as a proposal prints it, or an icon in its place. */
export function OrganisationLogo({ organisation: { name, logo }, size }: OrganisationLogoProps) {
  const { t } = useTranslation('settings');
  if (!logo) return <IconBadge name="office-building-outline" size={size} />;
  return (
    <View style={[styles.frame, { width: size * 1.5, height: size }]}>
      <Image
        accessible
        role="img"
        aria-label={t('logo.imageLabel', { name })}
        source={{ uri: logo }}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: spacing.xs, borderRadius: radii.panel, backgroundColor: colors.white },
  image: { flex: 1 },
});
