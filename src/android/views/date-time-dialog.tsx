import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimeDialogProps } from '../../platform/views';

/** Uses the imperative API, because the library's component resets the selection whenever a callback prop changes. */
export function DateTimeDialog({ mode, value, onSelect, onDismiss }: DateTimeDialogProps): null {
  const getInitialValue = useEffectEvent(() => value);
  const handleSelect = useEffectEvent(onSelect);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    let isOpen = true;
    DateTimePickerAndroid.open({
      mode,
      value: getInitialValue(),
      onValueChange: (_event, selectedValue) => handleSelect(selectedValue),
      onDismiss() {
        if (isOpen) handleDismiss();
      },
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
