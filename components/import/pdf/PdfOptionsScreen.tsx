import { MAX_PDF_PAGE_COUNT, truncateTitle } from '@riffle/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError, Screen, SegmentedControl, Text, useOfflineBanner } from '@/components/ui';
import { colors, sourceKindColors } from '@/constants/theme';
import { useCreateSources, type Material } from '@/hooks/import/useCreateSources';
import { useDeckChoice } from '@/hooks/import/useDeckChoice';
import { resolveDeckTarget, suggestFileTitle } from '@/lib/deck-target';
import { formatByteCount } from '@/lib/format-media';
import { findPageRangeIssue } from '@/lib/page-range';
import type { Schemas } from '@/services/api/types';

import { FileRow } from '../FileRow';
import { openCreatedSources } from '../import-paths';
import { ImportFooter } from '../ImportFooter';
import { ChapterList } from './ChapterList';
import { PageRangeFields } from './PageRangeFields';

/** From this length, 40 cards no longer cover a document, so its chapters are the default. */
const LONG_PDF_PAGE_COUNT = 50;

type Pdf = NonNullable<Schemas['Media']['pdf']>;
type Mode = 'all' | 'range' | 'chapters';

interface Props {
  fileName: string;
  media: Schemas['Media'];
  pdf: Pdf;
  onChangeFile: () => void;
}

/** The first mode is the default. */
function listModes({ pageCount, chapters }: Pdf): Mode[] {
  const pageModes: Mode[] = pageCount > MAX_PDF_PAGE_COUNT ? ['range'] : ['all', 'range'];
  if (chapters.length < 2) return pageModes;
  return pageCount >= LONG_PDF_PAGE_COUNT ? ['chapters', ...pageModes] : [...pageModes, 'chapters'];
}

export function PdfOptionsScreen({ fileName, media, pdf, onChangeFile }: Props): ReactElement {
  const { t } = useTranslation();
  const { pageCount } = pdf;
  const modes = listModes(pdf);
  const [mode, setMode] = useState(modes[0] ?? 'range');
  const [pageRange, setPageRange] = useState({
    firstPage: 1,
    lastPage: Math.min(pageCount, MAX_PDF_PAGE_COUNT),
  });
  const [chapters, setChapters] = useState(
    pageCount > MAX_PDF_PAGE_COUNT ? pdf.chapters.slice(0, 1) : pdf.chapters,
  );
  const [deckChoice, setDeckChoice] = useDeckChoice();
  const creation = useCreateSources();

  const issue = {
    all: null,
    range: findPageRangeIssue(pageRange, pageCount),
    chapters: chapters.length === 0 ? ('noChapter' as const) : null,
  }[mode];

  function listMaterials(): Material[] {
    const wholeFile = {
      kind: 'pdf' as const,
      mediaKeys: [media.mediaKey],
      name: truncateTitle(fileName),
    };
    if (mode === 'all') return [wholeFile];
    if (mode === 'range') return [{ ...wholeFile, pageRange }];
    return chapters.map(({ title, ...range }) => ({
      ...wholeFile,
      name: truncateTitle(title),
      pageRange: range,
    }));
  }

  function submitPdf(): void {
    const deck = resolveDeckTarget(deckChoice, suggestFileTitle(fileName));
    creation.mutate({ deck, materials: listMaterials() }, { onSuccess: openCreatedSources });
  }

  return (
    <Screen
      navigation="back"
      title={t('import.kinds.pdf.title')}
      banner={useOfflineBanner()}
      footer={
        <ImportFooter
          deckChoice={deckChoice}
          onDeckChange={setDeckChoice}
          request={creation}
          isDisabled={issue !== null}
          onSubmit={submitPdf}
        />
      }
    >
      <FileRow
        icon="pdf"
        color={sourceKindColors.pdf}
        name={fileName}
        detail={t('import.pdf.summary', {
          pages: t('import.pageCount', { count: pageCount }),
          size: formatByteCount(media.byteCount),
        })}
        onChange={onChangeFile}
      />
      {modes.length > 1 && (
        <SegmentedControl
          options={modes.map((value) => ({ value, label: t(`import.pdf.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      <Text color={colors.textSecondary}>{t(`import.pdf.hints.${mode}`)}</Text>
      {mode === 'range' && <PageRangeFields range={pageRange} onChange={setPageRange} />}
      <FieldError message={issue && t(`import.pdf.${issue}`, { pageCount })} />
      {mode === 'chapters' && (
        <ChapterList chapters={pdf.chapters} selectedChapters={chapters} onChange={setChapters} />
      )}
    </Screen>
  );
}
