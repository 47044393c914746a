const http = require("node:http");
const path = require("node:path");
const handleRequest = require("serve-handler");

const options = { public: path.join(__dirname, "../../dev/dist") };

http
  .createServer((request, response) => handleRequest(request, response, options))
  .listen(Number(process.argv[2]), "127.0.0.1");
