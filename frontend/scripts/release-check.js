const HTTPS_ORIGIN = /^https:\/\/[^\s/?#@]+\/*$/

/** Makes Metro refuse a phone's release bundle that would talk to its server without TLS. */
exports.withReleaseCheck = (config) => ({
  ...config,
  transformer: {
    ...config.transformer,
    async getTransformOptions(entries, options, ...rest) {
      const isPhoneRelease = !options.dev && options.platform !== 'web'
      if (isPhoneRelease && !HTTPS_ORIGIN.test(process.env.EXPO_PUBLIC_API_URL ?? '')) {
        throw new Error(
          'A release build needs EXPO_PUBLIC_API_URL, like https://deals.example.com. Plain HTTP is refused.',
        )
      }
      return config.transformer.getTransformOptions(entries, options, ...rest)
    },
  },
})
