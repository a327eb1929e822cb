module.exports = require('@cortile/mobile/createMetroConfig')(__dirname);
