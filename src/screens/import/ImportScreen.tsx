import { type FC, useState } from 'react';
import type { ImportPreview, ImportResult } from '../../types/imports';
import ChooseFileStep from './ChooseFileStep';
import PreviewStep from './PreviewStep';
import SummaryStep from './SummaryStep';

const ImportScreen: FC = () => {
  const [preview, setPreview] = useState<ImportPreview>();
  const [result, setResult] = useState<ImportResult>();

  if (result) {
    return <SummaryStep result={result} />;
  }
  return preview ? (
    <PreviewStep
      preview={preview}
      onChange={setPreview}
      onConfirmed={setResult}
    />
  ) : (
    <ChooseFileStep onUploaded={setPreview} />
  );
};

export default ImportScreen;
