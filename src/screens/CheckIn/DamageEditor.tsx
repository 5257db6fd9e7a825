import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  IconButton,
  PressableScale,
  Row,
  SegmentedControl,
  Stack,
  StatusChip,
  useDisclosure,
  VEHICLE_VIEWS,
  VehicleOutline,
  type VehiclePosition,
} from '../../components';
import { sizes, spacing } from '../../constants';
import type { DamageMark, DamageType, VehicleView } from '../../services/api/generated';
import { joinDetails } from '../../utils';
import { numberMarks, type NumberedMark } from './damageMarks';
import { DamageMarkSheet } from './DamageMarkSheet';
import { DamageTypeButtons } from './DamageTypeButtons';
import { MAX_DAMAGE_MARK_COUNT } from './draft';

interface DamageEditorProps {
  marks: DamageMark[];
  onChange: (marks: DamageMark[]) => void;
}

/**
 * Marks damage on five views. The user's first action sets what the type buttons do: after a tap on
 * the outline they correct the latest mark, otherwise they choose the type of the next one.
 */
export function DamageEditor({ marks, onChange }: DamageEditorProps): ReactElement {
  const { t } = useTranslation();
  const markSheet = useDisclosure();
  const [view, setView] = useState<VehicleView>(marks[marks.length - 1]?.view ?? 'left');
  const [type, setType] = useState<DamageType>('scratch');
  const [firstAction, setFirstAction] = useState<'position' | 'type'>();
  const [editedIndex, setEditedIndex] = useState(0);

  const updateMark = (index: number, changes: Partial<DamageMark>): void =>
    onChange(
      marks.map((mark, markIndex) => (markIndex === index ? { ...mark, ...changes } : mark)),
    );

  function addMark(position: VehiclePosition): void {
    setFirstAction(firstAction ?? 'position');
    if (marks.length < MAX_DAMAGE_MARK_COUNT) onChange([...marks, { ...position, view, type }]);
  }

  function chooseType(chosenType: DamageType): void {
    const lastIndex = marks.length - 1;
    if (firstAction === 'position' && marks[lastIndex]?.view === view)
      updateMark(lastIndex, { type: chosenType });
    setFirstAction(firstAction ?? 'type');
    setType(chosenType);
  }

  function removeMark(index: number): void {
    setFirstAction(undefined);
    onChange(marks.filter((_, markIndex) => markIndex !== index));
  }

  const viewOptions = VEHICLE_VIEWS.map(value => {
    const markCount = marks.filter(mark => mark.view === value).length;
    return {
      value,
      label: joinDetails(t(`common.vehicleViews.${value}`), markCount > 0 && String(markCount)),
    };
  });
  const numberedMarks = numberMarks(marks);

  return (
    <Card>
      <SegmentedControl options={viewOptions} value={view} onChange={setView} />
      <VehicleOutline
        view={view}
        marks={numberedMarks.filter(mark => mark.view === view)}
        accessibilityLabel={t('checkIn.damage.outline', { view: t(`common.vehicleViews.${view}`) })}
        testID="damage-outline"
        onPressPosition={addMark}
      />
      <DamageTypeButtons value={type} onChange={chooseType} />
      {marks.length > 0 && (
        <Stack gap="none" style={styles.markList}>
          {numberedMarks.map((mark, index) => (
            <MarkRow
              key={index}
              mark={mark}
              onRemove={() => removeMark(index)}
              onEdit={() => {
                setView(mark.view);
                setEditedIndex(index);
                markSheet.open();
              }}
            />
          ))}
        </Stack>
      )}
      <DamageMarkSheet
        {...markSheet.sheetProps}
        mark={marks[editedIndex]}
        number={editedIndex + 1}
        onChange={changes => updateMark(editedIndex, changes)}
      />
    </Card>
  );
}

interface MarkRowProps {
  mark: NumberedMark;
  onEdit: () => void;
  onRemove: () => void;
}

function MarkRow({ mark, onEdit, onRemove }: MarkRowProps): ReactElement {
  const { t } = useTranslation();
  const { number, label, tone } = mark;
  const description = joinDetails(
    t(`common.vehicleViews.${mark.view}`),
    mark.note?.trim() || t('checkIn.damage.addNote'),
  );
  return (
    <Row gap="none">
      <PressableScale
        accessibilityLabel={`${label}, ${description}`}
        onPress={onEdit}
        style={styles.markTarget}
      >
        <StatusChip label={label} tone={tone} />
        <Stack flex>
          <AppText variant="caption" tone="secondary" numberOfLines={2}>
            {description}
          </AppText>
        </Stack>
      </PressableScale>
      <IconButton icon="close" label={t('checkIn.damage.remove', { number })} onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  markList: { marginVertical: -spacing.sm, marginEnd: -spacing.sm },
  markTarget: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
