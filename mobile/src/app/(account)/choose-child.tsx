export { ChooseChildScreen as default } from '../../features/paywall/choose-child-screen';
