export const PRODUCT_DATA_CREDIT = "Data: Open Food Facts (ODbL). Images: CC BY-SA 3.0.";
export const PRODUCT_DATA_TERMS_URL = "https://world.openfoodfacts.org/terms-of-use";
