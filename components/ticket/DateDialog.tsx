import { toDateId, useCalendar } from '@marceloterreiro/flash-calendar';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, usePalette } from '@/hooks/useTheme';
import { Button, IconButton } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { layout } from '../ui/layout';
import { Caption, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DateDialogProps {
  earliest: string;
  latest: string;
  selected: string | null;
  onSelect: (date: string) => void;
  onClose: () => void;
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function DateDialog({
  earliest,
  latest,
  selected,
  onSelect,
  onClose,
}: DateDialogProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { primary } = usePalette();
  const [month, setMonth] = useState(getMonthStart(selected ?? earliest));
  const { calendarRowMonth, weekDaysList, weeksList } = useCalendar({
    calendarMonthId: month,
    calendarMinDateId: earliest,
    calendarMaxDateId: latest,
    calendarFormatLocale: useLanguage(),
  });
  const shiftMonth = (offset: number): void =>
    setMonth(toDateId(addMonths(parseISO(month), offset)));

  return (
    <Dialog title={t('ticket.validUntil')} onClose={onClose}>
      <View style={styles.calendar}>
        <View style={layout.row}>
          <IconButton
            icon="chevron-back"
            label={t('ticket.previousMonth')}
            disabled={month <= earliest}
            onPress={() => shiftMonth(-1)}
          />
          <Text variant="label" align="center" style={layout.fill}>
            {calendarRowMonth}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('ticket.nextMonth')}
            disabled={month >= getMonthStart(latest)}
            onPress={() => shiftMonth(1)}
          />
        </View>
        <View aria-hidden style={styles.week}>
          {weekDaysList.map((weekday, index) => (
            <Caption key={index} align="center" style={layout.fill}>
              {weekday}
            </Caption>
          ))}
        </View>
        {weeksList.map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map(({ id, displayLabel, isDifferentMonth, isDisabled }) =>
              isDifferentMonth ? (
                <View key={id} style={layout.fill} />
              ) : (
                <Touchable
                  key={id}
                  aria-label={formatDate(id, 'date')}
                  disabled={isDisabled}
                  onPress={() => onSelect(id)}
                  style={[styles.day, id === selected && { backgroundColor: primary }]}
                >
                  <Text
                    variant={isDisabled ? 'body' : 'value'}
                    tone={id === selected ? 'onPrimary' : 'text'}
                    align="center"
                  >
                    {displayLabel}
                  </Text>
                </Touchable>
              ),
            )}
          </View>
        ))}
      </View>
      <Button variant="outlined" label={t('common.close')} onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Seven 44-point days need nearly the dialog's whole width.
  calendar: { marginHorizontal: SPACE.xxs - SPACE.gutter },
  week: { flexDirection: 'row' },
  day: { flex: 1, borderRadius: RADIUS.control },
});
