import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect, useState } from "react";
import { useTheme } from "react-native-paper";
import { usePlatform } from "@/contexts/PlatformContext";
import { useDraftStore } from "@/hooks/store/useDraftStore";
import { ImageViewerScreen } from "@/screens/ImageViewerScreen";
import { ImportScreen } from "@/screens/ImportScreen";
import { ItemDetailScreen } from "@/screens/ItemDetailScreen";
import { ItemFormScreen } from "@/screens/ItemFormScreen";
import { PrivacyScreen } from "@/screens/PrivacyScreen";
import { ReadOutScreen } from "@/screens/ReadOutScreen";
import { ReportScreen } from "@/screens/ReportScreen";
import { RestoreScreen } from "@/screens/RestoreScreen";
import { ScannerScreen } from "@/screens/ScannerScreen";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator();

// Every screen is a card, because iOS draws a native modal above Paper's portals.
const SCREEN_OPTIONS = { headerShown: false };
const FULL_SCREEN_OPTIONS = { animation: "fade", gestureEnabled: false };

/** Reopens the forms that were unsaved when the app last ended. */
function buildInitialState() {
  const formRoutes = Object.keys(useDraftStore.getState().drafts).map((draftId) => ({
    name: "ItemForm",
    params: { draftId },
  }));
  return { routes: [{ name: "Tabs" }, ...formRoutes] };
}

export function RootNavigator() {
  const { notifications } = usePlatform();
  const navigationRef = useNavigationContainerRef();
  const [initialState] = useState(buildInitialState);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return undefined;
    return notifications.subscribeToTaps((itemId) =>
      navigationRef.dispatch(StackActions.push("ItemDetail", { itemId })),
    );
  }, [isReady, notifications, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useTheme().navigation}
      initialState={initialState}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemForm" component={ItemFormScreen} />
        <Stack.Screen name="ReadOut" component={ReadOutScreen} />
        <Stack.Screen name="Scanner" component={ScannerScreen} options={FULL_SCREEN_OPTIONS} />
        <Stack.Screen
          name="ImageViewer"
          component={ImageViewerScreen}
          options={FULL_SCREEN_OPTIONS}
        />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
