export { AddChildScreen as default } from '../../../features/children/add-child-screen';
