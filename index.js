import { registerRootComponent } from "expo";
import { App } from "@/App";
import { createPlatform } from "@/platform/createPlatform";

const platform = createPlatform();
platform.appearance.holdSplashScreen();

registerRootComponent(() => <App platform={platform} />);
