import { useLingui } from '@lingui/react/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { SchemeContext, useColors } from '../theme/theme';

type Props = { mode: 'date' | 'time'; label: string; value: Date; onPick: (value: Date) => void; onClose: () => void };

/** Opened once. The library's component would reopen it at its first value whenever the screen behind is drawn again. */
function AndroidPicker({ mode, value, onPick, onClose }: Props) {
  const pick = useEffectEvent(onPick);
  const close = useEffectEvent(onClose);
  const [first] = useState(value);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: first,
      onValueChange: (_event, picked) => pick(picked),
      onDismiss: () => close(),
      onError: () => close(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, first]);
  return null;
}

/** iOS gives a view with no buttons, which reports every turn of a wheel or a month. */
function IosPicker({ mode, label, value, onPick, onClose }: Props) {
  const { t, i18n } = useLingui();
  const [picked, setPicked] = useState(value);
  return (
    <Dialog title={label} onClose={onClose} actions={<Button label={t`Done`} onPress={() => onPick(picked)} />}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={picked}
        onValueChange={(_event, date) => setPicked(date)}
        locale={i18n.locale}
        themeVariant={use(SchemeContext)}
        accentColor={useColors().primary}
        style={{ alignSelf: 'center' }}
      />
    </Dialog>
  );
}

/** The phone's own picker. It reads and writes a `Date` on the device's wall clock. */
export const SystemPicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
