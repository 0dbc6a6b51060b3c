import { useLingui } from '@lingui/react/macro';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { IconButton } from './Button';
import { Icon } from './icons/Icon';
import { Column, Inline } from './layout';
import { Meter } from './Meter';
import { Row } from './Row';
import { Rule, Ruled, Sheet } from './Sheet';
import { Text } from './Text';
import type { Action } from './Touchable';
import { space } from './theme/metrics';
import { useColors } from './theme/theme';

/** Leave out the action while a step cannot be taken yet. */
export type Step = Action & { title: string; detail?: string; done: boolean };

type Props = { title: string; steps: Step[]; onDismiss: () => void; style?: StyleProp<ViewStyle> };

function StepRow({ step: { title, detail, done, ...action }, isNext }: { step: Step; isNext: boolean }) {
  const { t } = useLingui();
  const colors = useColors();
  if (done) {
    const tick = (
      <View accessible role="img" aria-label={t`Done`}>
        <Icon name="check-circle-outline" color="primary" />
      </View>
    );
    return <Row start={tick} title={title} />;
  }
  return (
    <Row
      start={<Icon name="radiobox-blank" />}
      title={title}
      detail={isNext ? detail : undefined}
      bold={isNext}
      end={(action.href || action.onPress) && <Icon name="chevron-right" />}
      style={isNext && { backgroundColor: colors.tertiaryContainer }}
      {...action}
    />
  );
}

/** The few steps to someone's first success. Only the next one explains itself, and with none left it is gone. */
export function Checklist({ title, steps, onDismiss, style }: Props) {
  const { t } = useLingui();
  const next = steps.find((step) => !step.done);
  if (!next) return null;
  const finished = steps.filter((step) => step.done).length;
  const [done, total] = [formatNumber(finished), formatNumber(steps.length)];
  const progress = t`${done} of ${total} done`;
  return (
    <Sheet role="region" aria-label={title} style={style}>
      <Column gap="s" style={styles.head}>
        <Inline>
          <View style={styles.titles}>
            <Text variant="heading" level={2}>
              {title}
            </Text>
            <Text variant="detail">{progress}</Text>
          </View>
          <IconButton
            icon="close"
            color="onSurfaceVariant"
            label={t`Hide this checklist`}
            onPress={onDismiss}
            style={styles.close}
          />
        </Inline>
        <Meter label={progress} value={finished / steps.length} />
      </Column>
      <Rule />
      <Ruled>
        {steps.map((step) => (
          <StepRow key={step.title} step={step} isNext={step === next} />
        ))}
      </Ruled>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { padding: space.l, paddingTop: space.m },
  titles: { flex: 1 },
  close: { marginEnd: -space.s },
});
