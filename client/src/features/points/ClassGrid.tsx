import type { ClassPoints, Skill } from '@classroom/contract/points';
import { plural } from '@lingui/core/macro';
import { useLingui as useLanguageChanges } from '@lingui/react';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo, type Ref, useCallback, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { formatSigned } from '@/i18n/format';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { EmptyState } from '@/ui/EmptyState';
import { Grid } from '@/ui/Grid';
import { Icon } from '@/ui/icons/Icon';
import { Loaded } from '@/ui/Loaded';
import { Inline } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { radius, space, useIsWide } from '@/ui/theme/metrics';
import { makeStyles } from '@/ui/theme/theme';
import { nameInClass } from '../joining/matching';
import { ScopeChips } from '../joining/ScopeSwitcher';
import { useScope } from '../joining/scope';
import { UnsentAwards } from '../watch/UnsentAwards';
import { giveAward, usePointsJustGiven } from './awarding';
import { Cheer } from './Cheer';
import { LatestAwards } from './LatestAwards';
import { PointsPill } from './PointsPill';
import { ReportDialog } from './ReportDialog';
import { SkillsDialog } from './SkillsDialog';
import { skillLabel } from './skillLabel';

type Student = ClassPoints['students'][number] & { name: string };

type TileProps = Student & { selected?: boolean; onPress: (student: Student) => void };

/** Takes the student's fields one by one, so that an award draws only the tiles that it changed. */
const StudentTile = memo(function StudentTile({ selected, onPress, ...student }: TileProps) {
  // So that its label follows a change of language.
  useLanguageChanges();
  const styles = useStyles();
  const { name } = student;
  const points = student.subtotal + usePointsJustGiven(student.id);
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={`${name}, ${plural(points, { one: '# point', other: '# points' })}`}
      onPress={() => onPress(student)}
      style={[styles.tile, selected && styles.selected]}
    >
      <View>
        <Cheer points={points}>
          <ChildAvatar id={student.id} size={60} />
        </Cheer>
        <PointsPill total value={points} style={styles.count} />
      </View>
      <Inline gap="xs" style={styles.name}>
        {selected && <Icon name="check" size={18} color="primary" />}
        <Text variant="label" numberOfLines={2} centered style={{ flexShrink: 1 }}>
          {name}
        </Text>
      </Inline>
    </Touchable>
  );
});

function AwardDialog({
  classId,
  skills,
  students,
  onClose,
}: {
  classId: string;
  skills: Skill[];
  students: Student[];
  onClose: (awarded: boolean) => void;
}) {
  const { t } = useLingui();
  const styles = useStyles();
  const only = students.length === 1 ? students[0] : undefined;
  const who = only ? only.name : plural(students.length, { one: '# student', other: '# students' });

  function award(skill: Skill) {
    onClose(true);
    void giveAward(
      classId,
      skill,
      students.map(({ id }) => id),
      who,
    );
  }

  return (
    <Dialog
      title={who}
      flush
      onClose={() => onClose(false)}
      actions={
        only && (
          <Button label={t`See history`} variant="text" href={`/points/${only.id}`} onPress={() => onClose(false)} />
        )
      }
    >
      {skills.length === 0 && (
        <Row title={t`No skills yet`} detail={t`Add some with Edit skills, in this screen's menu.`} />
      )}
      <View style={styles.skills}>
        <Grid minWidth={150} gap={space.s}>
          {skills.map((skill) => (
            <Touchable
              key={skill.id}
              aria-label={`${skillLabel(skill.name, skill.key)} ${formatSigned(skill.value)}`}
              onPress={() => award(skill)}
              style={styles.skill}
            >
              <PointsPill value={skill.value} />
              <Text variant="label" style={{ flex: 1 }}>
                {skillLabel(skill.name, skill.key)}
              </Text>
            </Touchable>
          ))}
        </Grid>
      </View>
    </Dialog>
  );
}

type Awarder = { open(students: Student[]): void };
type AwarderProps = { ref: Ref<Awarder>; classId: string; skills: Skill[]; onAwarded: () => void };

/** Holds whom the dialog is open for, so that opening it does not draw the class again. */
function AwardDialogHost({ ref, onAwarded, ...props }: AwarderProps) {
  const [students, setStudents] = useState<Student[]>();
  useImperativeHandle(ref, () => ({ open: setStudents }), []);

  function close(awarded: boolean) {
    setStudents(undefined);
    if (awarded) onAwarded();
  }

  return students && <AwardDialog {...props} students={students} onClose={close} />;
}

export function ClassGrid({ classId, className }: { classId: string; className: string }) {
  const { t } = useLingui();
  const query = useQuery(
    'GET /api/classes/:classId/points',
    { params: { classId } },
    { staleOn: ['points', 'roster'] },
  );
  const { students: roster = [], skills = [], recent = [] } = query.data ?? {};
  const students = useMemo(
    () => roster.map((student) => ({ ...student, name: nameInClass(student, roster) })),
    [roster],
  );
  const [selection, setSelection] = useState<string[]>();
  const awarder = useRef<Awarder>(null);
  const wide = useIsWide();
  const switcherNamesIt = useScope({ oneOnly: true }).choices.length > 0 && !wide;
  const [tool, setTool] = useState<'skills' | 'report'>();

  const press = useCallback(
    (student: Student) => {
      if (!selection) awarder.current?.open([student]);
      else
        setSelection(
          selection.includes(student.id) ? selection.filter((id) => id !== student.id) : [...selection, student.id],
        );
    },
    [selection],
  );

  const chosen = students.filter(({ id }) => selection?.includes(id));
  return (
    <Screen
      title={t`Points`}
      subtitle={switcherNamesIt ? undefined : className}
      wide
      toolbar={<ScopeChips oneOnly />}
      actions={
        <Menu
          label={t`Points options`}
          items={[
            { label: t`Edit skills`, icon: 'pencil-outline', onPress: () => setTool('skills') },
            { label: t`Class report`, icon: 'chart-bar', onPress: () => setTool('report') },
          ]}
        />
      }
      mainAction={
        chosen.length > 0
          ? {
              label: plural(chosen.length, { one: 'Award # student', other: 'Award # students' }),
              icon: 'star-outline',
              onPress: () => awarder.current?.open(chosen),
            }
          : undefined
      }
    >
      <UnsentAwards />
      <Loaded query={query}>
        {() =>
          students.length === 0 ? (
            <EmptyState
              doodle="star"
              title={t`No students yet`}
              text={t`Add your class list, then tap a student to award a point.`}
            >
              <Button label={t`Add students`} onPress={() => router.push(`/classes/${classId}`)} />
            </EmptyState>
          ) : (
            <Sheet>
              <Inline wrap style={{ padding: space.m, paddingBottom: 0 }}>
                <Button
                  label={t`Whole class`}
                  icon="account-group-outline"
                  variant="tonal"
                  compact
                  onPress={() => awarder.current?.open(students)}
                />
                <Button
                  label={selection ? t`Cancel` : t`Select several`}
                  variant="outlined"
                  compact
                  onPress={() => setSelection(selection ? undefined : [])}
                />
              </Inline>
              <Grid minWidth={wide ? 128 : 94} gap={space.xs}>
                {students.map((student) => (
                  <StudentTile
                    key={student.id}
                    {...student}
                    selected={selection?.includes(student.id)}
                    onPress={press}
                  />
                ))}
              </Grid>
            </Sheet>
          )
        }
      </Loaded>
      <LatestAwards {...{ recent, students }} />
      <AwardDialogHost ref={awarder} {...{ classId, skills }} onAwarded={() => setSelection(undefined)} />
      {tool === 'skills' && (
        <SkillsDialog {...{ classId, skills }} onChange={query.set} onClose={() => setTool(undefined)} />
      )}
      {tool === 'report' && <ReportDialog classId={classId} onClose={() => setTool(undefined)} />}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.m,
    paddingBottom: space.s,
    paddingHorizontal: space.xs,
    borderRadius: radius,
  },
  name: { maxWidth: '100%' },
  skills: { paddingHorizontal: space.s },
  selected: { backgroundColor: colors.primaryContainer },
  count: { position: 'absolute', top: -8, end: -14, minWidth: 28, minHeight: 28 },
  skill: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
