// The tabs, in the order that the bar shows them.
import Hammer from 'lucide-react-native/icons/hammer';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import {CustomerList} from '~screens/customers/CustomerList';
import {Home} from '~screens/home/Home';
import {JobList} from '~screens/jobs/JobList';
import {MoneyLists} from '~screens/money/MoneyLists';
import {Preferences} from '~screens/settings/Preferences';

export const tabs = {
  Home: {screen: Home, icon: House},
  Jobs: {screen: JobList, icon: Hammer},
  Customers: {screen: CustomerList, icon: Users},
  Money: {screen: MoneyLists, icon: Wallet},
  Settings: {screen: Preferences, icon: Settings},
};
