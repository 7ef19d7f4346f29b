import type {ReactElement} from 'react';
import {layoutStyles} from '../../../stylesheets/layout';
import {AppText} from '../../common/AppText';
import {SectionHeader} from '../../common/list/SectionHeader';

interface NoteSectionProps {
  title: string;
  /** The section is omitted without it. */
  text: string | undefined;
}

export function NoteSection({
  title,
  text,
}: NoteSectionProps): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <AppText selectable style={layoutStyles.pageMargin}>
        {text}
      </AppText>
    </>
  );
}
