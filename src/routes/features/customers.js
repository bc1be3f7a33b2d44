import {CustomerDetail} from '~screens/customers/CustomerDetail';
import {CustomerForm} from '~screens/customers/CustomerForm';

export const customerScreens = {CustomerDetail, CustomerForm};
