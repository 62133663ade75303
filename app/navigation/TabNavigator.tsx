import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CalculatorScreen } from '@/app/calculator/CalculatorScreen';
import { FloatingTabBar } from '@/app/navigation/FloatingTabBar';
import type { TabParams } from '@/types/navigation';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen
        name="Business"
        getComponent={() => require('@/app/business/BusinessScreen').BusinessScreen}
      />
      <Tab.Screen
        name="Finance"
        getComponent={() => require('@/app/navigation/FinanceNavigator').FinanceNavigator}
      />
      <Tab.Screen
        name="History"
        getComponent={() => require('@/app/history/HistoryScreen').HistoryScreen}
      />
    </Tab.Navigator>
  );
}
