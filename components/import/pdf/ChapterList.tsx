import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Switch } from '@/components/ui';
import type { PageRange } from '@/lib/page-range';

type Chapter = PageRange & { title: string };

interface Props {
  chapters: Chapter[];
  selectedChapters: Chapter[];
  onChange: (selectedChapters: Chapter[]) => void;
}

export function ChapterList({ chapters, selectedChapters, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  function setSelected(changedChapter: Chapter, isSelected: boolean): void {
    onChange(
      chapters.filter((chapter) =>
        chapter === changedChapter ? isSelected : selectedChapters.includes(chapter),
      ),
    );
  }

  return (
    <RowGroup>
      {chapters.map((chapter, index) => (
        <Row
          key={index}
          title={chapter.title}
          subtitle={t('import.pdf.chapterPages', { ...chapter })}
          trailing={
            <Switch
              accessibilityLabel={chapter.title}
              value={selectedChapters.includes(chapter)}
              onValueChange={(isSelected) => setSelected(chapter, isSelected)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
