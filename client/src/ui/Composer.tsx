import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent, type TextStyle, View } from 'react-native';
import { IconButton } from './Button';
import { errorMessage, fieldMessage } from './errorMessage';
import { hasMouse } from './hasMouse';
import { Column } from './layout';
import { TextField } from './TextField';
import { space } from './theme/metrics';

type Props = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  limit: number;
  /** Gets the trimmed text. If it fails, the reason shows beside the field and the text stays. */
  onSend: (text: string) => Promise<void>;
  /** There is something to send besides text. */
  attached?: boolean;
  error?: string;
  autoFocus?: boolean;
  above?: ReactNode;
  start?: ReactNode;
};

const growsWithText = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

// A browser would move the focus to the button, which closes a phone's keyboard and lays the screen out again.
const leavesFocus = Platform.select<object>({ web: { onMouseDown: (event: MouseEvent) => event.preventDefault() } });

/** One growing line and a Send button, for a screen's footer. With a mouse at hand, Enter sends. */
export function Composer({ label, value, onChange, limit, onSend, attached, error, autoFocus, above, start }: Props) {
  const { t } = useLingui();
  const [failure, setFailure] = useState<string>();
  const sending = useRef(false);
  const text = value.trim();
  const tooLong = text.length > limit ? fieldMessage({ problem: 'too_long', limit }) : undefined;
  const sendable = (text !== '' || attached) && !tooLong;

  async function send() {
    if (!sendable || sending.current) return;
    sending.current = true;
    setFailure(undefined);
    await onSend(text).catch((reason) => setFailure(errorMessage(reason)));
    sending.current = false;
  }

  function onKeyPress(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    // Enter also confirms a word in Chinese and Japanese input.
    if (key !== 'Enter' || shiftKey || isComposing || !hasMouse()) return;
    event.preventDefault();
    void send();
  }

  return (
    <Column gap="s" style={styles.composer}>
      {above}
      <View style={styles.line}>
        {start && <View style={styles.button}>{start}</View>}
        <View style={styles.field}>
          <TextField
            {...{ label, value, onChange, limit, autoFocus, onKeyPress }}
            hideLabel
            placeholder={label}
            multiline
            error={tooLong ?? failure ?? error}
            style={[styles.input, growsWithText]}
          />
        </View>
        <IconButton
          icon="send"
          label={t`Send`}
          filled
          disabled={!sendable}
          onPress={send}
          {...leavesFocus}
          style={styles.button}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { padding: space.s },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  field: { flex: 1 },
  input: { minHeight: 48, maxHeight: 144 },
  button: { marginTop: 3 },
});
