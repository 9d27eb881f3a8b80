export { EditChildScreen as default } from '../../../features/children/edit-child-screen';
