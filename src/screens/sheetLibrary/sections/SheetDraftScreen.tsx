import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SheetDefinition } from '@/api/generated/schema';
import {
  Banner,
  IconBadge,
  Row,
  Screen,
  Stack,
  Text,
  TwoPaneLayout,
  type MenuAction,
} from '@/components';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useLanguage } from '@/i18n';

import { SheetCalculator } from '../../operations/sections/SheetCalculator';
import type { SheetDraft } from '../hooks/useSheetDraft';
import { IssueBanner } from './IssueBanner';

interface SheetDraftScreenProps {
  /** The sheet before the edits. */
  sheet: SheetDefinition;
  state: SheetDraft;
  menuActions?: readonly MenuAction[];
  children: ReactNode;
}

/** The frame of a sheet being edited: its sections beside the calculator, above the save button. */
export function SheetDraftScreen({ sheet, state, menuActions, children }: SheetDraftScreenProps) {
  const { t } = useTranslation('sheetLibrary');
  const language = useLanguage();
  const { isWide } = useBreakpoint();
  const heading = (
    <Row>
      <IconBadge name="calculator-variant-outline" />
      <Stack gap="none" fill>
        <Text variant="strong">{t('calculator.title')}</Text>
        <Text variant="detail" tone="muted">
          {t('calculator.hint')}
        </Text>
      </Stack>
    </Row>
  );

  return (
    <Screen
      title={`${sheet.code} · ${sheet.version}`}
      subtitle={sheet.details.title[language]}
      menuActions={menuActions}
      submitAction={{ isLoading: state.isSaving, onPress: state.save }}
    >
      <TwoPaneLayout
        summary={heading}
        summaryLabel={t('calculator.title')}
        aside={
          <>
            {isWide && heading}
            {!state.isValid && <Banner tone="warning" message={t('calculator.stale')} />}
            <SheetCalculator sheet={state.isValid ? state.draft : sheet} />
          </>
        }
      >
        <IssueBanner issues={state.issues} title={t('version.issues')} />
        {children}
      </TwoPaneLayout>
    </Screen>
  );
}
