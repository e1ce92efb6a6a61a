const GENERIC_IMAGE_COMPONENTS = /^(RemoteImage|ImageGrid|ImageGallery|ImageViewer|Avatar)$/;
const STORE_IMAGE_EXPRESSION = /store(front)?(\??\.)?imageUrl/i;

/**
 * Forbids passing a store's image URL to a generic image component, which would bypass the uniform
 * placeholder. `no-restricted-imports` already keeps the native image views inside RemoteImage.
 * @type {import('eslint').Rule.RuleModule}
 */
module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      genericImage: 'Render a store image with StoreImage instead of {{name}}.',
    },
  },
  create(context) {
    return {
      'JSXAttribute[name.name=/^urls?$/]'(node) {
        const { name } = node.parent.name;
        if (
          GENERIC_IMAGE_COMPONENTS.test(name) &&
          STORE_IMAGE_EXPRESSION.test(context.sourceCode.getText(node))
        ) {
          context.report({ node, messageId: 'genericImage', data: { name } });
        }
      },
    };
  },
};
