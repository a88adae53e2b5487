import { plural, type ImportResult, type Output } from '@dormer/domain';
import { Button, IconButton } from '../common/Button';
import { Chip } from '../common/Chips';
import { Notice } from '../common/Notice';
import { Columns, FootBar, Page } from '../common/Page';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { ColumnMapping } from './ColumnMapping';
import { PreviewRows } from './PreviewRows';
import { RejectedRows } from './RejectedRows';
import { useImportReview } from './useImportReview';

interface Props {
  file: Output<'startImport'>;
  onImported(result: ImportResult): void;
  onRestart(): void;
}

export function ImportReview({ file, onImported, onRestart }: Props) {
  const { choices, choose, mayDiscard, reading, preview, summary, commit } = useImportReview(
    file,
    onImported,
  );
  const { acceptedCount, rejected, questions } = preview;
  const toReject =
    rejected.length > 0 ? `, ${rejected.length.toLocaleString('en-US')} to be rejected` : '';
  const restart = async () => (await mayDiscard()) && onRestart();
  return (
    <>
      <Page width="wide">
        <Section>
          <Row
            icon="file-table-outline"
            title={file.fileName}
            subtitle={`${plural(acceptedCount, 'row')} ready${toReject}`}
            control={<IconButton icon="close" label="Choose another file" onPress={restart} />}
          />
          {!!file.sheetName && (
            <Notice tone="info">
              {`Only the sheet “${file.sheetName}” is read. To import another, save it as a file of its own.`}
            </Notice>
          )}
        </Section>
        {questions.map(({ name, text, options }) => (
          <Section key={name} title={text} icon="help-circle-outline">
            <Inline wrap>
              {options.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  selected={choices[name] === value}
                  onPress={() => choose({ [name]: value })}
                />
              ))}
            </Inline>
          </Section>
        ))}
        <Columns
          main={
            <>
              <PreviewRows {...preview} />
              <RejectedRows title="Will be rejected" rows={rejected} />
            </>
          }
          side={
            <ColumnMapping
              file={file}
              mapping={choices.mapping}
              onChange={(mapping) => choose({ mapping })}
            />
          }
        />
      </Page>
      <FootBar width="wide">
        {reading.error && (
          <Notice tone="danger" action={{ label: 'Retry', onPress: reading.refetch }}>
            {reading.error.message}
          </Notice>
        )}
        <Inline spread>
          <Txt bold aria-live="polite">
            {summary}
          </Txt>
          <Button kind="create" busy={reading.isFetching} {...commit} />
        </Inline>
      </FootBar>
    </>
  );
}
