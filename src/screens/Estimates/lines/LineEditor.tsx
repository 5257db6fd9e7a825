import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  FieldError,
  Row,
  RowGroup,
  Section,
  showToast,
  Summary,
  useDisclosure,
} from '../../../components';
import { limits } from '../../../constants';
import { LineFields } from './LineFields';
import {
  buildLineValues,
  type LinesFormValues,
  type LineSource,
  type LineValues,
} from './lineForm';
import { LineRow } from './LineRow';
import { PackagePicker } from './PackagePicker';

export type AddLines = (sources: LineSource[]) => void;

interface LineEditorProps {
  /** Shown above the lines. `lines` changes when a line is added or removed, not while typing. */
  renderSuggestions?(lines: LineValues[], addLines: AddLines): ReactNode;
  hasPackages?: boolean;
}

/** Shows the list's own error, and opens the first invalid line after a failed submit. */
function LineErrors({
  onInvalidLine,
}: {
  onInvalidLine(index: number): void;
}): ReactElement | null {
  const { getFieldState } = useFormContext<LinesFormValues>();
  const { errors, submitCount } = useFormState<LinesFormValues>({ name: 'lines' });
  useEffect(() => {
    const lineErrors: unknown = getFieldState('lines').error;
    const index = Array.isArray(lineErrors) ? lineErrors.findIndex(Boolean) : -1;
    if (index >= 0) onInvalidLine(index);
  }, [submitCount, getFieldState, onInvalidLine]);
  const message = errors.lines?.message ?? errors.lines?.root?.message;
  return message ? <FieldError message={message} /> : null;
}

/** Edits the `lines` of the surrounding `FormProvider`, one open line at a time. */
export function LineEditor({ renderSuggestions, hasPackages }: LineEditorProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray<LinesFormValues>({ name: 'lines' });
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const packagePicker = useDisclosure();

  function addLines(sources: LineSource[]): void {
    if (fields.length + sources.length > limits.estimateLineCount) {
      showToast(t('common.validation.tooManyItems', { count: limits.estimateLineCount }), 'error');
      return;
    }
    const [first] = sources;
    const needsInput = first?.unit_price === undefined;
    const focusedField = first?.description ? 'unit_price' : 'description';
    append(sources.map(buildLineValues), {
      shouldFocus: needsInput && first?.kind === 'labour',
      focusName: `lines.${fields.length}.${focusedField}`,
    });
    setOpenIndex(needsInput ? fields.length : null);
  }

  function removeLine(index: number): void {
    setOpenIndex(null);
    remove(index);
  }

  const renderAddButton = (
    kind: 'labour' | 'part' | 'package',
    onPress: () => void,
  ): ReactElement => (
    <Button
      flex
      isCompact
      variant="outline"
      icon="add"
      label={t(`estimates.lineKinds.${kind}`)}
      accessibilityLabel={t(`estimates.lines.add.${kind}`)}
      onPress={onPress}
    />
  );

  return (
    <>
      {renderSuggestions?.(fields, addLines)}
      <Section title={t('estimates.lines.title')}>
        {fields.length === 0 ? (
          <Card>
            <Summary
              icon="document-text-outline"
              tone="gray"
              title={t('estimates.lines.emptyTitle')}
              subtitle={t('estimates.lines.emptyMessage')}
            />
          </Card>
        ) : (
          <RowGroup>
            {fields.map((field, index) => (
              <View key={field.id}>
                <LineRow
                  index={index}
                  onPress={() => setOpenIndex(index === openIndex ? null : index)}
                />
                {index === openIndex && (
                  <LineFields
                    index={index}
                    onDone={() => setOpenIndex(null)}
                    onRemove={() => removeLine(index)}
                  />
                )}
              </View>
            ))}
          </RowGroup>
        )}
        <LineErrors onInvalidLine={setOpenIndex} />
        <Row>
          {renderAddButton('labour', () => addLines([{ kind: 'labour' }]))}
          {renderAddButton('part', () => addLines([{ kind: 'part' }]))}
          {hasPackages && renderAddButton('package', packagePicker.open)}
        </Row>
      </Section>
      {hasPackages && (
        <PackagePicker {...packagePicker.sheetProps} onSelect={({ lines }) => addLines(lines)} />
      )}
    </>
  );
}
