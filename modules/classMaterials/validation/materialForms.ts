import { z } from 'zod';
import { requireHttpsUrl, requireText } from '@/common/forms/validation';

export const fileFormSchema = z.object({ title: requireText() });

export const linkFormSchema = z.object({ title: requireText(), url: requireHttpsUrl() });
