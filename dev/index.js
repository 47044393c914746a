import { registerRootComponent } from "expo";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { App } from "@/App";

// Required lazily, because each one imports modules that only its own platform has.
const { prepareDevPlatform } =
  Platform.OS === "web"
    ? require("./browser/prepareDevPlatform")
    : require("./device/prepareDevPlatform");

const platformPromise = prepareDevPlatform();

function DevApp() {
  const [platform, setPlatform] = useState(null);

  useEffect(() => {
    platformPromise.then(setPlatform);
  }, []);

  return platform && <App platform={platform} />;
}

registerRootComponent(DevApp);
