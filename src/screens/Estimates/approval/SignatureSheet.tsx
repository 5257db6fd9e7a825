import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';
import { AppText, Field, Notice, Row, Button, Stack, type Disclosure } from '../../../components';
import { FormSheet } from '../../../components/data';
import { createThemedStyles, radii } from '../../../constants';
import { useDeviceServices, type SignaturePadHandle } from '../../../device';
import { FormTextField, textSchema } from '../../../forms';
import { useAccount } from '../../../hooks';

const signatureSchema = z.object({ signer_name: textSchema(), signature: z.string().nullable() });

export type Signature = z.output<typeof signatureSchema>;

type SignatureSheetProps = Disclosure['sheetProps'] & {
  /** What the customer agrees to. */
  summary: string;
  undecidedCount: number;
  onSubmit(signature: Signature): Promise<unknown>;
};

function SignatureField({ onChange }: { onChange(pngDataUrl: string | null): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { SignaturePad } = useDeviceServices();
  const pad = useRef<SignaturePadHandle>(null);
  return (
    <Stack gap="none">
      <Field isOptional label={t('estimates.signature.title')}>
        <View style={styles.pad}>
          <SignaturePad
            ref={pad}
            accessibilityLabel={t('estimates.signature.title')}
            onChange={onChange}
            onDrawingChange={Keyboard.dismiss}
          />
        </View>
      </Field>
      <Row justify="space-between">
        <AppText variant="caption" tone="secondary">
          {t('estimates.signature.hint')}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t('common.actions.clear')}
          onPress={() => pad.current?.clear()}
        />
      </Row>
    </Stack>
  );
}

export function SignatureSheet({
  summary,
  undecidedCount,
  ...sheetProps
}: SignatureSheetProps): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <FormSheet
      {...sheetProps}
      title={t('estimates.approval.sign')}
      subtitle={summary}
      schema={signatureSchema}
      defaultValues={{ signer_name: account.display_name, signature: null }}
      submitLabel={t('estimates.approval.confirm')}
    >
      {form => (
        <>
          {undecidedCount > 0 && (
            <Notice
              tone="amber"
              message={t('estimates.approval.undecided', { count: undecidedCount })}
            />
          )}
          <FormTextField
            form={form}
            name="signer_name"
            kind="name"
            autoComplete="name"
            label={t('estimates.approval.yourName')}
          />
          <SignatureField
            onChange={signature => form.setValue('signature', signature, { shouldDirty: true })}
          />
        </>
      )}
    </FormSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: {
    height: 150,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
