import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, fr, registerTranslation } from 'react-native-paper-dates';

import { fromLocalDate, getToday, toLocalDate } from '@/domain/dates';
import { useLanguage } from '@/i18n';

import { Button } from '../basics/Button';
import { BottomSheet } from '../overlays/Dialog';

registerTranslation('fr', fr);
registerTranslation('en', enGB);

interface CalendarDialogProps {
  title: string;
  date: string | null;
  onPick(date: string): void;
  onClose(): void;
}

export function CalendarDialog({ title, date, onPick, onClose }: CalendarDialogProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <BottomSheet
      title={title}
      width="narrow"
      isScrollable={false}
      onClose={onClose}
      actions={
        <>
          <Button variant="text" label={t('form.today')} onPress={() => onPick(getToday())} />
          <Button variant="secondary" label={t('actions.cancel')} onPress={onClose} />
        </>
      }
    >
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={language}
          startWeekOnMonday
          startYear={1990}
          endYear={2099}
          date={date ? fromLocalDate(date) : undefined}
          onChange={(change) => change.date && onPick(toLocalDate(change.date))}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of a month of six weeks.
  calendar: { height: 420, flexShrink: 1 },
});
