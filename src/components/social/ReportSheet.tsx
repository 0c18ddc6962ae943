import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToast } from '../../hooks/useToast';
import { useCreateReportMutation } from '../../store/socialApi';
import type { Schemas } from '../../types/api';
import { FIELD_RULES } from '../../types/fieldRules.generated';
import MenuSheet from '../MenuSheet';
import type { SheetProps } from '../Sheet';

interface ReportSheetProps extends Pick<SheetProps, 'isVisible' | 'onClose'> {
  handle: string;
  /** Without it, the report is about the profile. */
  postId?: string;
}

const ReportSheet: FC<ReportSheetProps> = ({
  handle,
  postId,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createReport] = useCreateReportMutation();

  const report = useAsyncAction(
    async (reason: Schemas['CreateReportDto']['reason']) => {
      await createReport({ handle, postId, reason }).unwrap();
      showToast({ message: t('profile.report.sent') });
    },
  );

  return (
    <MenuSheet
      title={t('profile.report.title')}
      actions={FIELD_RULES.CreateReportDto.reason.enum.map(reason => ({
        title: t(`profile.report.reasons.${reason}`),
        onPress: () => report.run(reason),
      }))}
      {...sheetProps}
    />
  );
};

export default ReportSheet;
