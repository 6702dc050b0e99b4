import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  isSameDay,
  startOfDay,
  startOfMonth,
} from 'date-fns';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../../src/platform/componentProps';

const CELL_SIZE = 40;

interface CellProps {
  label: string;
  text: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

function Cell({ label, text, isSelected, isDisabled, onPress }: CellProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selectedCell, isDisabled && styles.disabledCell]}
    >
      <Text style={isSelected ? styles.selectedText : styles.text}>{text}</Text>
    </Pressable>
  );
}

/** Each day is a button named by its ISO date, such as `2025-03-14`. */
export function FakeDatePicker(props: DatePickerProps) {
  const { value, minimumDate, maximumDate, onSelect, onDismiss } = props;
  const [month, setMonth] = useState(startOfMonth(value));
  const isOutOfRange = (day: Date) =>
    (minimumDate !== undefined && day < startOfDay(minimumDate)) ||
    (maximumDate !== undefined && day > maximumDate);

  return (
    <Modal transparent onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable
          role="button"
          aria-label="Close calendar"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <View style={styles.header}>
            <Cell label="Previous month" text="‹" onPress={() => setMonth(addMonths(month, -1))} />
            <Text style={styles.text}>{format(month, 'MMMM yyyy')}</Text>
            <Cell label="Next month" text="›" onPress={() => setMonth(addMonths(month, 1))} />
          </View>
          <View style={styles.grid}>
            <View style={{ width: CELL_SIZE * month.getDay() }} />
            {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(day => (
              <Cell
                key={day.getDate()}
                label={format(day, 'yyyy-MM-dd')}
                text={String(day.getDate())}
                isSelected={isSameDay(day, value)}
                isDisabled={isOutOfRange(day)}
                onPress={() => onSelect(day)}
              />
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#0008' },
  dialog: { padding: 12, borderRadius: 24, backgroundColor: '#FFFFFF' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { width: CELL_SIZE * 7, flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: CELL_SIZE, height: CELL_SIZE, alignItems: 'center', justifyContent: 'center' },
  selectedCell: { borderRadius: CELL_SIZE / 2, backgroundColor: '#4F46E5' },
  disabledCell: { opacity: 0.3 },
  text: { fontFamily: 'Inter-Medium', fontSize: 15, color: '#0F172A' },
  selectedText: { fontFamily: 'Inter-Medium', fontSize: 15, color: '#FFFFFF' },
});
