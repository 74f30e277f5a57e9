const { createServer } = require('node:http')
const handler = require('serve-handler')

const [folder, port] = process.argv.slice(2)

createServer((request, response) => handler(request, response, { public: folder })).listen(
  port,
  '127.0.0.1'
)
