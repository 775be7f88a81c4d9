import { dotted } from '../../../rules/words/dotted.js';
import { textWidth } from '../fitText.js';
import { pageHeads } from '../parts/masthead.js';
import { paragraphs } from '../parts/paragraphs.js';

const WIDEST_NAME_EMS = 16;

// pageHeads for a report on a group. A name too long for the masthead gets a `nameBlock` under it.
export function groupHeads({ issuer, group, title, when }, context) {
  const isLong = group && textWidth(group.name, 1) > WIDEST_NAME_EMS;
  const heading = {
    issuer,
    title,
    lines: [dotted([!isLong && group?.name, when])],
    about: isLong ? group.name : '',
  };
  return {
    ...pageHeads(heading, context),
    nameBlock:
      isLong &&
      paragraphs(
        { heading: context.t('report:site'), texts: [group.name] },
        context,
      ),
  };
}
