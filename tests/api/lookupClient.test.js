import http from "node:http";
import { createLookupClient } from "@/api/lookupClient";
import { FAKE_BARCODES } from "../../dev/fakeLookup";
import { createTestServices } from "../support/createTestServices";

const BARCODE = "4006381333931";

let server;
let requests;

async function startServer(handleRequest) {
  requests = [];
  server = http.createServer((request, response) => {
    requests.push(request);
    handleRequest(request, response);
  });
  await new Promise((resolve) => server.listen(0, "127.0.0.1", resolve));
  return createLookupClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    client: { name: "Nameplate", version: "1.0.0", contact: "" },
    languageCode: "de",
  });
}

afterEach(() => {
  jest.useRealTimers();
  server?.closeAllConnections();
  server?.close();
});

function buildFoundBody(product, status = "success") {
  return JSON.stringify({
    code: BARCODE,
    errors: [],
    product,
    result: { id: "product_found" },
    status,
  });
}

const NOT_FOUND_BODY = JSON.stringify({ result: { id: "product_not_found" }, status: "failure" });

const serveBody = (statusCode, body) =>
  startServer((_request, response) => response.writeHead(statusCode).end(body));

test("asks for every product type, and identifies the app", async () => {
  await (
    await serveBody(404, NOT_FOUND_BODY)
  )(BARCODE);

  expect(requests[0].url).toBe(
    `/api/v3/product/${BARCODE}?product_type=all&lc=de&fields=product_name_de,product_name,product_name_en,generic_name,brands,categories_tags_de,image_front_url`,
  );
  expect(requests[0].headers["user-agent"]).toBe("Nameplate/1.0.0");
});

test("prefers the local name, the first brand and a translated category", async () => {
  const product = {
    product_name: "Highlighter",
    product_name_de: "Textmarker",
    brands: "Stabilo, Schwan",
    categories_tags_de: ["en:stationery", "Stifte"],
    image_front_url: "https://images.example/1.jpg",
  };
  const lookupBarcode = await serveBody(200, buildFoundBody(product, "success_with_warnings"));

  expect(await lookupBarcode(BARCODE)).toEqual({
    barcode: BARCODE,
    title: "Textmarker",
    brand: "Stabilo",
    category: "Stifte",
    imageUrl: "https://images.example/1.jpg",
  });
});

test("follows the redirect to another product database", async () => {
  const lookupBarcode = await startServer((request, response) => {
    if (request.url === "/products") response.end(buildFoundBody({ product_name: "Lamp" }));
    else
      response
        .writeHead(302, { Location: `//${request.headers.host}/products` })
        .end("<html>Found</html>");
  });

  expect(await lookupBarcode(BARCODE)).toMatchObject({ title: "Lamp" });
});

test("tries the UPC-A form when a UPC-E is unknown, and keeps the typed digits", async () => {
  const lookupBarcode = await startServer((request, response) => {
    if (request.url.includes("/049000006346?"))
      response.end(buildFoundBody({ product_name: "Cola" }));
    else response.writeHead(404).end(NOT_FOUND_BODY);
  });

  expect(await lookupBarcode("04963406")).toMatchObject({ barcode: "04963406", title: "Cola" });
});

test.each([
  [404, NOT_FOUND_BODY],
  [429, "<html>Too many requests</html>"],
  [503, ""],
  [200, buildFoundBody({})],
  [200, "<html>Sign in to this network</html>"],
])("HTTP %i with the body %j is no result, without a retry", async (statusCode, body) => {
  const lookupBarcode = await serveBody(statusCode, body);

  expect(await lookupBarcode(BARCODE)).toBeNull();
  expect(requests).toHaveLength(1);
});

describe("through lookupService", () => {
  test("a stalled body is offline at 8 seconds and not before", async () => {
    let sendHeaders;
    const headersSent = new Promise((resolve) => (sendHeaders = resolve));
    const lookupBarcode = await startServer((_request, response) =>
      response.write("{", sendHeaders),
    );
    const { lookupService } = await createTestServices({ lookupBarcode });
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    const onOutcome = jest.fn();

    lookupService.lookUpProduct(BARCODE).then(onOutcome);
    await headersSent;
    await jest.advanceTimersByTimeAsync(7999);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);

    expect(onOutcome).toHaveBeenCalledWith({ status: "offline" });
  });

  test("a failed connection is offline", async () => {
    const { lookupService } = await createTestServices();

    expect(await lookupService.lookUpProduct(FAKE_BARCODES.failing)).toEqual({ status: "offline" });
  });

  test("a 300-character title is cut to 120", async () => {
    const { lookupService } = await createTestServices();

    expect((await lookupService.lookUpProduct(FAKE_BARCODES.longTitle)).fields.name).toHaveLength(
      120,
    );
  });
});
