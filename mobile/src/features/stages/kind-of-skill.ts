import type { Skill } from '@daily-play/domain/api/shapes';
import type { Translator } from '../../i18n/translator';

export const kindOfSkill = ({ milestoneMonths }: Skill, t: Translator['t']) =>
  milestoneMonths === null ? t('stages.toNotice') : t('stages.milestone', { count: milestoneMonths });
