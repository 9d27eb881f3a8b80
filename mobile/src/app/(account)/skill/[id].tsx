export { SkillScreen as default } from '../../../features/stages/skill-screen';
