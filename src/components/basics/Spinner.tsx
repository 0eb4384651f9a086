import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { textColors, type Tone } from '@/theme';

export function Spinner({ size = 24, tone = 'accent' }: { size?: number; tone?: Tone }) {
  const { t } = useTranslation();
  return <ActivityIndicator size={size} color={textColors[tone]} aria-label={t('loading')} />;
}
