export { StagesScreen as default } from '../../../features/stages/stages-screen';
