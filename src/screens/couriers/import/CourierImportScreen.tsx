import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { PickedDocument } from '@/adapters/documentPicker';
import { Screen } from '@/components/layout/Screen';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  useCourierImportPreview,
  useImportCourierPoints,
  type CourierImport,
} from '@/lib/api/couriers';
import { hasErrorStatus } from '@/lib/api/errors';
import type { ScreenProps } from '@/navigation/types';

import { ImportGuide } from './ImportGuide';
import { ImportOptionRow } from './ImportOptionRow';
import { ImportReport } from './ImportReport';

const MAX_FILE_MEGABYTES = 4;
const DATUM_LABELS = { wgs84: 'WGS-84', gcj02: 'GCJ-02', bd09: 'BD-09' };
const ENCODING_LABELS = { utf8: 'UTF-8', gb18030: 'GB18030' };

export function CourierImportScreen({ navigation }: ScreenProps<'CourierImport'>) {
  const { t } = useTranslation(['couriers', 'common']);
  const { documentPicker } = useAdapters();
  const isOnline = useIsOnline();
  const [file, setFile] = useState<PickedDocument | null>(null);
  const [datum, setDatum] = useState<CourierImport['datum']>('wgs84');
  const [encoding, setEncoding] = useState<CourierImport['encoding']>('utf8');
  const courierImport = file && { file, datum, encoding };
  const previewQuery = useCourierImportPreview(courierImport);
  const importing = useImportCourierPoints();

  const report = previewQuery.data;
  const changeCount = report?.invalidCount === 0 ? report.createCount + report.updateCount : 0;
  const fileError = hasErrorStatus(previewQuery.error, 422) ? previewQuery.error : null;
  const isFileRefused = fileError !== null || Boolean(report?.invalidCount);

  async function pickFile() {
    const document = await documentPicker.pickDocument().catch(showErrorToast);
    if (!document) return;
    if ((document.byteCount ?? 0) > MAX_FILE_MEGABYTES * 2 ** 20) {
      return showToast(t('import.tooLarge', { limit: MAX_FILE_MEGABYTES }), 'error');
    }
    setFile(document);
  }

  function importPoints() {
    if (!courierImport) return;
    importing.mutate(courierImport, {
      onSuccess({ createCount, updateCount }) {
        showToast(t('import.done', { createCount, updateCount }));
        navigation.goBack();
      },
      onError: showErrorToast,
    });
  }

  function getSubmitLabel(): string {
    if (changeCount > 0) return t('import.submitCount', { count: changeCount });
    return t(report ? 'import.noChanges' : 'import.submit');
  }

  const footer =
    file && !isFileRefused ? (
      <Button
        label={getSubmitLabel()}
        disabled={changeCount === 0 || !isOnline}
        loading={importing.isPending}
        onPress={importPoints}
      />
    ) : (
      <Button
        icon="folder-open-outline"
        label={t(file ? 'import.chooseAgain' : 'import.chooseFile')}
        onPress={pickFile}
      />
    );

  return (
    <Screen
      scroll
      title={t('import.title')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={footer}
    >
      {!file && <ImportGuide />}
      <ListSection>
        {file && (
          <ListRow
            icon="document-text-outline"
            title={file.name}
            value={t('import.changeFile')}
            onPress={pickFile}
          />
        )}
        <ImportOptionRow
          title={t('import.datum')}
          icon="globe-outline"
          options={(['wgs84', 'gcj02', 'bd09'] as const).map((value) => ({
            value,
            label: DATUM_LABELS[value],
            description: t(`import.datums.${value}`),
          }))}
          value={datum}
          onChange={setDatum}
        />
        <ImportOptionRow
          title={t('import.encoding')}
          icon="language-outline"
          options={(['utf8', 'gb18030'] as const).map((value) => ({
            value,
            label: ENCODING_LABELS[value],
            description: t(`import.encodings.${value}`),
          }))}
          value={encoding}
          onChange={setEncoding}
        />
      </ListSection>
      {fileError && (
        <>
          <Notice tone="danger" message={fileError.message} />
          <ImportGuide />
        </>
      )}
      {file && !fileError && (
        <QueryView query={previewQuery} skeleton={<SkeletonRows count={3} imageSize={48} />}>
          {(preview) => <ImportReport report={preview} />}
        </QueryView>
      )}
    </Screen>
  );
}
