export { FirstChildScreen as default } from '../../features/children/first-child-screen';
