import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { queryClient } from '@/common/api/queryClient';
import { useSessionStore } from '@/common/session/sessionStore';
import '@/i18n';

// The default of one second would make a passing test fail on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Garbage collection timers would keep Jest running after the last test.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  queryClient.clear();
  onlineManager.setOnline(true);
  useSessionStore.setState({ session: null, inactiveSessions: [] });
  await AsyncStorage.clear();
});
