/** For the tests of a file or a describe block that cause logged failures on purpose. */
export function silenceConsole(method: 'warn' | 'error') {
  let spy: jest.SpyInstance;

  beforeEach(() => {
    spy = jest.spyOn(console, method).mockImplementation();
  });

  afterEach(() => spy.mockRestore());
}
