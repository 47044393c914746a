import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/contexts/ServicesContext";

// Android may report a .json or .csv file as application/octet-stream, so content decides.
const ANY_MIME_TYPE = "*/*";

/** Returns a function that lets the owner pick a file, and opens the named screen with it. */
export function useFileScreenOpener() {
  const navigation = useNavigation();
  const { storageService } = useServices();
  return useMutation({
    mutationFn: () => storageService.pickFile(ANY_MIME_TYPE),
    onSuccess: (file, screenName) => file && navigation.navigate(screenName, file),
  }).mutate;
}
