import type { ImportResult, Output } from '@dormer/domain';
import { useState } from 'react';
import { ImportOutcome } from '../../components/spreadsheets/ImportOutcome';
import { ImportReview } from '../../components/spreadsheets/ImportReview';
import { SpreadsheetPicker } from '../../components/spreadsheets/SpreadsheetPicker';

export function ImportScreen() {
  const [{ file, result }, setStep] = useState<{
    file?: Output<'startImport'>;
    result?: ImportResult;
  }>({});
  const restart = () => setStep({});

  if (result) return <ImportOutcome result={result} onRestart={restart} />;
  return file ? (
    <ImportReview
      file={file}
      onImported={(done) => setStep({ result: done })}
      onRestart={restart}
    />
  ) : (
    <SpreadsheetPicker onRead={(read) => setStep({ file: read })} />
  );
}
