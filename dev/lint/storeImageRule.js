const GENERIC_IMAGE_COMPONENTS = /^(RemoteImage|ImageGrid|ImageGallery|ImageViewer|Avatar)$/;
const STORE_IMAGE_EXPRESSION = /store(front)?(\??\.)?imageUrl/i;
const NATIVE_IMAGE_IMPORT = /^Image(Background)?$/;

/**
 * Keeps every store image behind StoreImage, so that each gets the uniform placeholder: only
 * RemoteImage may import a native image view, and no generic image component may take a store's URL.
 * @type {import('eslint').Rule.RuleModule}
 */
module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      nativeImage: 'Do not import {{name}}; use StoreImage for a store and RemoteImage otherwise.',
      genericImage: 'Render a store image with StoreImage instead of {{name}}.',
    },
  },
  create(context) {
    return {
      ImportSpecifier(node) {
        const { name } = node.imported;
        const isNativeImage =
          NATIVE_IMAGE_IMPORT.test(name) &&
          ['expo-image', 'react-native'].includes(node.parent.source.value);
        if (isNativeImage && !context.filename.endsWith('RemoteImage.tsx')) {
          context.report({ node, messageId: 'nativeImage', data: { name } });
        }
      },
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
