import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button, Sheet, Skeleton, SkeletonGroup, useDisclosure } from '../../../components';
import { QueryView } from '../../../components/data';
import { radii, useTheme } from '../../../constants';
import { useFormatters } from '../../../hooks';
import { useGetEstimateSignatureQuery, type Estimate } from '../../../services/api/generated';
import { describeEstimate } from './describeEstimate';

const SIGNATURE_HEIGHT = 160;

interface SignatureProps {
  workOrderId: string;
  estimate: Estimate;
}

function SignatureImage({ workOrderId, estimate }: SignatureProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useGetEstimateSignatureQuery({ id: workOrderId, estimateId: estimate.id });
  return (
    <QueryView
      isCompact
      query={query}
      skeleton={
        <SkeletonGroup>
          <Skeleton height={SIGNATURE_HEIGHT} />
        </SkeletonGroup>
      }
    >
      {signature => (
        <Image
          accessible
          role="img"
          accessibilityLabel={t('estimates.signature.of', { name: estimate.signer_name })}
          source={{ uri: signature.data_url }}
          resizeMode="contain"
          style={[styles.image, { backgroundColor: colors.paper, borderColor: colors.border }]}
        />
      )}
    </QueryView>
  );
}

export function SignatureButton(props: SignatureProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        isCompact
        variant="outline"
        icon="pencil-outline"
        label={t('estimates.signature.show')}
        onPress={sheet.open}
      />
      <Sheet
        {...sheet.sheetProps}
        title={t('estimates.signature.title')}
        subtitle={describeEstimate(props.estimate, formatters)}
      >
        <SignatureImage {...props} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  image: { height: SIGNATURE_HEIGHT, borderWidth: 1, borderRadius: radii.card },
});
