module.exports = require('./nested-metro-config')(__dirname);
