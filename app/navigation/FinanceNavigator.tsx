import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { FinanceHubScreen } from '@/app/finance/FinanceHubScreen';
import type { FinanceStackParams } from '@/types/navigation';

const Stack = createNativeStackNavigator<FinanceStackParams>();

export function FinanceNavigator() {
  return (
    <Stack.Navigator initialRouteName="FinanceHub" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="FinanceHub" component={FinanceHubScreen} />
      <Stack.Screen name="emi" getComponent={() => require('@/app/finance/EmiScreen').EmiScreen} />
      <Stack.Screen name="gst" getComponent={() => require('@/app/finance/GstScreen').GstScreen} />
      <Stack.Screen name="sip" getComponent={() => require('@/app/finance/SipScreen').SipScreen} />
      <Stack.Screen
        name="fdrd"
        getComponent={() => require('@/app/finance/DepositsScreen').DepositsScreen}
      />
      <Stack.Screen
        name="discount"
        getComponent={() => require('@/app/finance/DiscountScreen').DiscountScreen}
      />
      <Stack.Screen
        name="pnl"
        getComponent={() => require('@/app/finance/ProfitAndLossScreen').ProfitAndLossScreen}
      />
      <Stack.Screen
        name="interest"
        getComponent={() => require('@/app/finance/InterestScreen').InterestScreen}
      />
      <Stack.Screen
        name="tax"
        getComponent={() => require('@/app/finance/IncomeTaxScreen').IncomeTaxScreen}
      />
      <Stack.Screen
        name="loancompare"
        getComponent={() => require('@/app/finance/LoanComparisonScreen').LoanComparisonScreen}
      />
    </Stack.Navigator>
  );
}
