import lock from '../../package-lock.json';
import manifest from '../../package.json';

// Its install script downloads CUDA libraries on Linux x64, or else fails.
describe('the install script of ONNX Runtime', () => {
  test('never reaches those who install the package', () => {
    expect(manifest.dependencies).not.toHaveProperty('onnxruntime-node');
    expect(manifest.files).toContain('dist/node_modules');
  });

  test('does not run in a checkout, which npm also makes of a git URL', () => {
    expect(manifest.allowScripts['onnxruntime-node']).toBe(false);
    // An npm too old for `allowScripts` goes by this line of the lock file.
    // An upgrade of ONNX Runtime brings it back: delete it again.
    expect(lock.packages['node_modules/onnxruntime-node']).not.toHaveProperty(
      'hasInstallScript',
    );
  });
});
