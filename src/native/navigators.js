export {createBottomTabNavigator as createTabs} from '@react-navigation/bottom-tabs';
export {createNativeStackNavigator as createPile} from '@react-navigation/native-stack';
