import { StyleSheet, View } from 'react-native';

import { ScrollContent, Stack } from '@/components';
import type { ReadyStudy } from '@/domain/solar';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { colors } from '@/theme';

import { CashFlowChart } from '../charts/CashFlowChart';
import { MonthlyChart } from '../charts/MonthlyChart';
import { TypicalDays } from '../charts/TypicalDays';
import type { SimulationForm } from '../hooks/useSimulationForm';
import { CapacityWarning } from './CapacityWarning';
import { FaceLosses } from './FaceLosses';
import { KeyboardSummary } from './KeyboardSummary';
import { KeyFigures } from './KeyFigures';
import { SimulationInputsForm } from './SimulationInputsForm';

interface SimulationLayoutProps {
  form: SimulationForm;
  study: ReadyStudy;
  hasInvalidInput: boolean;
}

/** Puts the inputs beside the results when wide, and otherwise between the figures and charts. */
export function SimulationLayout({ form, study, hasInvalidInput }: SimulationLayoutProps) {
  const { isWide } = useBreakpoint();
  const { production, selfConsumption, investmentReturn } = study;
  const resultStyle = hasInvalidInput && styles.dimmed;
  const inputs = <SimulationInputsForm form={form} study={study} />;

  return (
    <View style={styles.panes}>
      <ScrollContent>
        <CapacityWarning study={study} />
        <View style={resultStyle}>
          <KeyFigures study={study} />
        </View>
        {!isWide && inputs}
        <Stack style={resultStyle}>
          <MonthlyChart production={production} selfConsumption={selfConsumption} />
          {investmentReturn && <CashFlowChart investmentReturn={investmentReturn} />}
          {selfConsumption && <TypicalDays selfConsumption={selfConsumption} />}
          <FaceLosses study={study} />
        </Stack>
      </ScrollContent>
      {isWide && (
        <View style={styles.inputPane}>
          <ScrollContent>{inputs}</ScrollContent>
        </View>
      )}
      {!isWide && !hasInvalidInput && <KeyboardSummary study={study} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  inputPane: {
    width: '35%',
    minWidth: 300,
    maxWidth: 420,
    borderLeftWidth: 1,
    borderLeftColor: colors.borderSubtle,
    backgroundColor: colors.panel,
  },
  dimmed: { opacity: 0.4 },
});
