import { createStackNavigator } from '@react-navigation/stack';
import { memo, type ComponentType, type ReactNode } from 'react';
import type { Routes } from '../utils/routes';
import { stackOptions } from './stackOptions';
import { stackScreens } from './stackScreens';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<Routes>();

export const RootStack = memo(function RootStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {Object.entries(stackScreens).map(([name, component]) => (
        <Stack.Screen key={name} name={name as keyof Routes} component={component as ComponentType} />
      ))}
    </Stack.Navigator>
  );
});
