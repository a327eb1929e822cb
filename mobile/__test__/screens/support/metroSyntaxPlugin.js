/** A Babel plugin that gives Jest the two constructs that Metro implements for the app. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path, { filename }) {
      if (filename.includes('node_modules')) return;
      const callee = path.get('callee');
      const [specifier] = path.node.arguments;
      if (callee.isImport()) {
        path.replaceWith(template.expression.ast`Promise.resolve(require(${specifier}))`);
      } else if (callee.matchesPattern('require.context')) {
        path.replaceWith(template.expression.ast`
          require('expo-router/testing-library').getMockContext(
            require('node:path').join(__dirname, ${specifier}),
          )
        `);
      }
    },
  },
});
