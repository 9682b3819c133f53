import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

import type { DateTimePickerProps } from '@/shared/services/services';
import { useTheme } from '@/shared/styles/theme';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { getRegion } from '@/shared/utils/region';

/** Uses the imperative API, because the component reopens its dialog on every render. */
function AndroidPicker({ mode, value, maximumDate, onConfirm, onCancel }: DateTimePickerProps) {
  const openDialogs = useEffectEvent(() => {
    const openDialog = (
      dialogMode: 'date' | 'time',
      initialValue: Date,
      onSelect: (value: Date) => void,
    ) =>
      DateTimePickerAndroid.open({
        mode: dialogMode,
        value: initialValue,
        maximumDate,
        is24Hour: getRegion().uses24HourClock,
        onDismiss: onCancel,
        // Otherwise the caller would consider the picker open and could never open it again.
        onError: onCancel,
        onValueChange: (_event, selectedValue) => onSelect(selectedValue),
      });
    // Android has no combined dialog.
    if (mode === 'datetime')
      openDialog('date', value, (date) => openDialog('time', date, onConfirm));
    else openDialog(mode, value, onConfirm);
  });
  useEffect(() => openDialogs(), []);
  return null;
}

function IosPicker({ title, mode, value, maximumDate, onConfirm, onCancel }: DateTimePickerProps) {
  const { colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <View className="items-center">
        <NativePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          maximumDate={maximumDate}
          accentColor={colors.primaryText}
          onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
        />
      </View>
      <Button label="Done" onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

export function DeviceDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
