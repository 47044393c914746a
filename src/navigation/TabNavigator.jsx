import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/common/Icon";
import { FONTS, SPACING } from "@/constants/theme";
import { usePlatform } from "@/contexts/PlatformContext";
import { useIsSelecting } from "@/hooks/store/useItemListStore";
import { CategoriesScreen } from "@/screens/CategoriesScreen";
import { ItemListScreen } from "@/screens/ItemListScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 62;
const TABS = [
  { name: "Items", component: ItemListScreen, icon: "archive" },
  { name: "Categories", component: CategoriesScreen, icon: "shape" },
  { name: "Settings", component: SettingsScreen, icon: "cog" },
];

export function TabNavigator() {
  const { colors } = useTheme();
  const { haptics } = usePlatform();
  const height = TAB_BAR_HEIGHT + useSafeAreaInsets().bottom;
  const isSelecting = useIsSelecting();

  return (
    <Tab.Navigator
      screenListeners={{ tabPress: () => haptics.notifySelection() }}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        // The selection's actions replace the tab bar.
        tabBarStyle: isSelecting ? styles.hidden : [styles.bar, { height }],
      }}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.xs },
  hidden: { display: "none" },
  label: { fontFamily: FONTS.medium, fontWeight: "400", fontSize: 12, lineHeight: 16 },
});
