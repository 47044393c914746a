export const RETAIL_BARCODE_TYPES = ["ean13", "ean8", "upc_a", "upc_e"];
export const SERIAL_BARCODE_TYPES = ["code128", "code39", "code93", "datamatrix", "qr"];
